import { listTextBlocks } from '@/dev/watch/core/textBlocks';
import textVectors from '@/test/fixtures/watch/textBlocks.json';
import { describePresentationScenarios } from '@/test/watch/support/presentationScenarios';
import { createTypeScriptWatch } from '@/test/watch/support/typeScriptWatch';

describePresentationScenarios(createTypeScriptWatch);

it.each(textVectors)('lays out text: $name', ({ text, maxLength, expected }) => {
  expect(listTextBlocks(text, maxLength)).toEqual(expected);
});
