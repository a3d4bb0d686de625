import type { ReactNode } from 'react';
import { translate } from '@/locales';
import { Section } from '../ui/Section';
import { FactList } from './FactList';
import { LegalScreen } from './LegalScreen';
import { ProcessingSteps } from './ProcessingSteps';
import { TopicCard } from './TopicCard';

const HIDDEN_ITEMS = ['pages', 'mirrors', 'tablets'] as const;
const VISIBLE_ITEMS = ['address', 'settings', 'pages', 'mirrors', 'activity'] as const;
const TOPICS = [
  { key: 'tablets', icon: 'tablet-portrait-outline' },
  { key: 'tracking', icon: 'shield-checkmark-outline' },
  { key: 'phrase', icon: 'key-outline' },
  { key: 'leaving', icon: 'exit-outline' },
] as const;

export function PrivacyScreen(): ReactNode {
  return (
    <LegalScreen documentName="privacy">
      <Section title={translate('legal.privacy.steps.title')}>
        <ProcessingSteps />
      </Section>
      <Section title={translate('legal.privacy.hidden.title')}>
        <FactList
          icon="eye-off-outline"
          variant="accent"
          textKeys={HIDDEN_ITEMS.map((key) => `legal.privacy.hidden.items.${key}` as const)}
        />
      </Section>
      <Section title={translate('legal.privacy.visible.title')}>
        <FactList
          icon="eye-outline"
          variant="surface"
          textKeys={VISIBLE_ITEMS.map((key) => `legal.privacy.visible.items.${key}` as const)}
        />
      </Section>
      <Section title={translate('legal.privacy.topicsTitle')}>
        {TOPICS.map(({ key, icon }) => (
          <TopicCard
            key={key}
            icon={icon}
            title={translate(`legal.privacy.topics.${key}.title`)}
            text={translate(`legal.privacy.topics.${key}.text`)}
          />
        ))}
      </Section>
    </LegalScreen>
  );
}
