import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { QueryContent } from '@/components/query-content';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { listRecurrenceRules, type RecurrenceRule } from '@/database/recurrence-rules';
import { useDatabaseQuery } from '@/features/data/use-database-query';

import { RecurrenceRuleRow } from './recurrence-rule-row';

const CREATION_HINT = 'To repeat an entry, tap its date and choose how often.';

export function RecurrenceRulesScreen(): ReactNode {
  const query = useDatabaseQuery(['recurrence-rules'], listRecurrenceRules);
  return (
    <Screen>
      <ScreenHeader title="Repeating entries" />
      <QueryContent
        query={query}
        errorTitle="Couldn't load your repeating entries"
        skeletonHeights={[188]}
      >
        {(rules) => (
          <ScreenScrollView>
            {rules.length === 0 ? (
              <EmptyState
                icon={Repeat}
                title="Nothing repeats yet"
                message={`Rent, pay and subscriptions can add themselves. ${CREATION_HINT}`}
              >
                <Button
                  icon={Plus}
                  label="Add an entry"
                  onPress={() => router.navigate('/transaction/new')}
                />
              </EmptyState>
            ) : (
              <>
                <RuleSection
                  title="Coming up"
                  rules={rules.filter((rule) => !rule.paused && !rule.hasEnded)}
                />
                <RuleSection
                  title="Paused"
                  rules={rules.filter((rule) => rule.paused && !rule.hasEnded)}
                />
                <RuleSection title="Ended" rules={rules.filter((rule) => rule.hasEnded)} />
                <Text variant="caption" color="content-muted" className="mt-2 text-center">
                  {CREATION_HINT}
                </Text>
              </>
            )}
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

function RuleSection({ title, rules }: { title: string; rules: RecurrenceRule[] }): ReactNode {
  if (rules.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup inset="tile">
        {rules.map((rule) => (
          <RecurrenceRuleRow key={rule.id} rule={rule} />
        ))}
      </RowGroup>
    </Section>
  );
}
