import { describeStoreScenarios } from '@/test/watch/support/storeScenarios';
import { createTypeScriptWatch } from '@/test/watch/support/typeScriptWatch';

describeStoreScenarios(createTypeScriptWatch);
