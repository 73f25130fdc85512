import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChildList } from '@/features/children/ChildList';
import { SubjectList } from '@/features/subjects/SubjectList';
import type { TabScreenProps } from '@/shared/navigation';
import { IconButton } from '@/shared/ui/IconButton';
import { ScreenScrollView, TabScreen } from '@/shared/ui/Screen';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';

const SECTIONS = ['children', 'subjects'] as const;

/** The tab that combines the children and subjects features. */
export function FamilyScreen({ navigation }: TabScreenProps<'Family'>): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('children');
  const addRecord = (): void => navigation.navigate(section === 'children' ? 'ChildForm' : 'SubjectForm');

  return (
    <TabScreen
      title={t('tabs.Family')}
      action={<IconButton icon="add" variant="accent" label={t(`${section}.add`)} onPress={addRecord} />}
    >
      <ScreenScrollView>
        <SegmentedControl
          label={t('tabs.Family')}
          options={SECTIONS.map((value) => ({ value, label: t(`${value}.title`) }))}
          value={section}
          onChange={setSection}
        />
        {section === 'children' ? (
          <ChildList onAdd={addRecord} onEdit={(childId) => navigation.navigate('ChildForm', { childId })} />
        ) : (
          <SubjectList onAdd={addRecord} onEdit={(subjectId) => navigation.navigate('SubjectForm', { subjectId })} />
        )}
      </ScreenScrollView>
    </TabScreen>
  );
}
