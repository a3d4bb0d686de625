import type { ReactNode } from 'react';
import { translate } from '@/locales';
import { LegalScreen } from './LegalScreen';
import { TopicCard } from './TopicCard';

const TOPICS = [
  { key: 'ownership', icon: 'create-outline' },
  { key: 'advice', icon: 'sunny-outline' },
  { key: 'subscription', icon: 'calendar-outline' },
  { key: 'payment', icon: 'card-outline' },
  { key: 'phrase', icon: 'key-outline' },
  { key: 'fairUse', icon: 'scale-outline' },
  { key: 'availability', icon: 'cloud-outline' },
] as const;

export function TermsScreen(): ReactNode {
  return (
    <LegalScreen documentName="terms">
      {TOPICS.map(({ key, icon }) => (
        <TopicCard
          key={key}
          icon={icon}
          title={translate(`legal.terms.topics.${key}.title`)}
          text={translate(`legal.terms.topics.${key}.text`)}
        />
      ))}
    </LegalScreen>
  );
}
