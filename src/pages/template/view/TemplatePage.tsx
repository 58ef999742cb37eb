import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { TEMPLATE_IDS } from '@/domain/templates/templates';
import { useCloseScreen } from '@/pages/common/useCloseScreen';

import { TemplateForm } from './TemplateForm';

export function TemplatePage(): ReactElement {
  const closeScreen = useCloseScreen();
  const params = useLocalSearchParams<{ id: string }>();
  const templateId = TEMPLATE_IDS.find((id) => id === params.id);
  if (templateId) return <TemplateForm key={templateId} templateId={templateId} />;

  return (
    <Screen title="Template" onBack={closeScreen}>
      <NotFoundState
        title="Template not found"
        description="The add button in the Editor lists them all."
        onBack={closeScreen}
      />
    </Screen>
  );
}
