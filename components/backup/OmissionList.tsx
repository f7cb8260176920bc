import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { SectionHeader } from '@/components/SectionHeader';
import type { Omission } from '@/lib/features/backup/omissions';
import { backupStrings } from '@/lib/i18n/strings';

import { ExpandableRows } from './ExpandableRows';

const INITIAL_ROW_COUNT = 5;

const ICONS: Record<Omission['type'], IconName> = {
  categories: 'folder-outline',
  unidentifiedDocuments: 'file-question-outline',
  document: 'file-document-outline',
  original: 'file-hidden',
  images: 'file-image-outline',
  text: 'text-recognition',
};

function describeOmission(omission: Omission): { label: string; description: string } {
  const strings = backupStrings.omissions;
  switch (omission.type) {
    case 'categories':
      return { label: strings.categories, description: strings.categoriesDescription };
    case 'unidentifiedDocuments':
      return {
        label: strings.formatUnidentified(omission.count),
        description: strings.unidentifiedDescription,
      };
    case 'document':
    case 'original':
      return { label: omission.title, description: strings[omission.type] };
    case 'images':
      return { label: omission.title, description: strings.formatImages(omission.pageNumbers) };
    case 'text':
      return { label: omission.title, description: strings.formatText(omission.pageNumbers) };
  }
}

export function OmissionList({ omissions }: { omissions: readonly Omission[] }): ReactNode {
  return (
    <View>
      <SectionHeader label={backupStrings.omissionsSection} />
      <ExpandableRows
        items={omissions}
        initialRowCount={INITIAL_ROW_COUNT}
        describeItem={(omission) => ({
          ...describeOmission(omission),
          icon: ICONS[omission.type],
          color: 'warning',
        })}
      />
    </View>
  );
}
