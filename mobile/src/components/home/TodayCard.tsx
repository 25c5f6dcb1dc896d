import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QueryResult } from '@/components/common/QueryResult';
import {
  Button,
  Caption,
  Card,
  Column,
  Divider,
  Metric,
  Row,
  spacing,
  SplitRow,
  Text,
} from '@/design-system';
import { hasStrengthInName } from '@/domain/doseFormatting';
import { useActiveEnzyme } from '@/hooks/useEnzymes';
import { useTodayTotals } from '@/hooks/useMeals';
import { commonText } from '@/locales/en/common';
import { enzymeText } from '@/locales/en/enzymes';
import { homeText } from '@/locales/en/home';
import { formatInteger } from '@/utils/numberFormatting';

function ActiveEnzymeRow(): ReactNode {
  const enzyme = useActiveEnzyme();
  if (!enzyme) return null;
  const { name, lipaseUnitsPerPill } = enzyme;

  return (
    <Row>
      <SplitRow fills align="baseline" justify="flex-start" style={styles.enzyme}>
        <Caption>{homeText.activeEnzyme}</Caption>
        <Text variant="strong">{name}</Text>
        {!hasStrengthInName(enzyme) && (
          <Caption>{enzymeText.formatLipase(lipaseUnitsPerPill)}</Caption>
        )}
      </SplitRow>
      <Button
        variant="text"
        label={homeText.change}
        aria-label={homeText.changeEnzyme}
        onPress={() => router.navigate('/enzymes')}
      />
    </Row>
  );
}

export function TodayCard(): ReactNode {
  return (
    <Card style={styles.card}>
      <QueryResult query={useTodayTotals()}>
        {({ lipaseUnits, pills, fatG }) => (
          <SplitRow>
            <Metric
              label={homeText.lipaseToday}
              value={formatInteger(lipaseUnits)}
              unit={homeText.units}
              testID="today-lipase"
            />
            <Column style={styles.amounts}>
              <Text variant="strong" testID="today-pills">
                {commonText.formatPills(pills)}
              </Text>
              <Caption testID="today-fat">{commonText.formatFat(fatG)}</Caption>
            </Column>
          </SplitRow>
        )}
      </QueryResult>
      <Column>
        <Divider />
        <ActiveEnzymeRow />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  amounts: { alignItems: 'flex-end', marginLeft: 'auto' },
  enzyme: { paddingVertical: spacing.sm },
});
