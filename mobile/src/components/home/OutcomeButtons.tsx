import type { ReactNode } from 'react';

import { OUTCOME_ICONS } from '@/components/common/OutcomeBadge';
import {
  createThemedStyles,
  Icon,
  Label,
  radius,
  Row,
  spacing,
  Touchable,
  useColors,
} from '@/design-system';
import { type Outcome, RATED_OUTCOMES, type RatedOutcome } from '@/domain/meal';
import { outcomeText } from '@/locales/en/common';

interface OutcomeButtonsProps {
  selectedOutcome?: Outcome;
  onSelect: (outcome: RatedOutcome) => void;
}

export function OutcomeButtons({ selectedOutcome, onSelect }: OutcomeButtonsProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row gap="xs" wraps>
      {RATED_OUTCOMES.map((outcome) => (
        <Touchable
          ignoresSecondTap
          key={outcome}
          aria-label={outcomeText[outcome]}
          aria-selected={outcome === selectedOutcome}
          onPress={() => onSelect(outcome)}
          style={[styles.button, outcome === selectedOutcome && styles.selected]}
        >
          <Icon name={OUTCOME_ICONS[outcome]} size={16} color={colors.text} />
          <Label color="text">{outcomeText[outcome]}</Label>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 1,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.selectedFill },
}));
