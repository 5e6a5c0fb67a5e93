import { Fragment } from 'react';
import { View } from 'react-native';
import type { Evidence, RuleSource } from '../../../components/rules/rule';
import { Card, Divider } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Text } from '../../../ui/Text';
import type { Tone } from '../../../ui/tones';

const EVIDENCE_CHIPS: Record<Evidence, { label: string; tone: Tone }> = {
  OFFICIAL: { label: 'Official', tone: 'success' },
  DERIVED: { label: 'Derived', tone: 'neutral' },
  SECONDARY: { label: 'Secondary', tone: 'neutral' },
  ESTIMATE: { label: 'Estimate', tone: 'neutral' },
};

/** Plain text, because the app opens no link. */
export function SourcesCard({ sources }: { sources: RuleSource[] }) {
  return (
    <Card className="px-4">
      {sources.map(({ topic, citation, evidence }, index) => (
        <Fragment key={topic}>
          {index > 0 && <Divider />}
          <View accessible className="gap-0.5 py-3">
            <View className="flex-row items-center gap-2">
              <Text weight="medium" className="flex-1">
                {topic}
              </Text>
              <Chip {...EVIDENCE_CHIPS[evidence]} />
            </View>
            <Text size="label" color="secondary">
              {citation}
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
