import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Goal } from '@/api/generated/api';
import { Icon, Text, Touchable } from '@/components/ui';
import { useFontScale } from '@/hooks/useFontScale';

import { GoalSwatch } from './GoalSwatch';

const GOALS: readonly Goal[] = ['pores', 'oil', 'redness', 'spots', 'breakouts', 'blackheads'];
/** Fits the longest goal name at a font scale of 1. */
const MIN_TILE_WIDTH = 112;

interface GoalPickerProps {
  goals: readonly Goal[];
  onChange: (goals: Goal[]) => void;
}

export function GoalPicker({ goals, onChange }: GoalPickerProps) {
  const { t } = useTranslation();
  const minWidth = MIN_TILE_WIDTH * useFontScale();

  function toggleGoal(toggledGoal: Goal) {
    onChange(
      GOALS.filter((goal) => (goal === toggledGoal ? !goals.includes(goal) : goals.includes(goal))),
    );
  }

  return (
    <View className="flex-row flex-wrap gap-3">
      {GOALS.map((goal) => {
        const isSelected = goals.includes(goal);
        const name = t(`account.profile.goals.names.${goal}`);
        return (
          <Touchable
            key={goal}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => toggleGoal(goal)}
            style={{ minWidth }}
            className={clsx(
              'grow basis-2/5 rounded-card border-2 bg-surface p-3',
              isSelected ? 'border-primary' : 'border-surfaceMuted',
            )}
          >
            <View className="mb-2 flex-row justify-between">
              <GoalSwatch goal={goal} />
              <Icon
                size={22}
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'primary' : 'accent'}
              />
            </View>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="caption" color="textMuted">
              {t(`account.profile.goals.descriptions.${goal}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
