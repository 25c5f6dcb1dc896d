import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';

import { Button, Column, Row, spacing, TextField } from '@/design-system';
import { MEAL_NAME_MAX_LENGTH } from '@/domain/meal';
import { commonText } from '@/locales/en/common';
import { homeText } from '@/locales/en/home';

import { MealList } from './MealList';

export function MealSearch({ onClose }: { onClose: () => void }): ReactNode {
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);

  // The keyboard would cover the action sheet, which opens over this screen.
  useFocusEffect(useCallback(() => () => Keyboard.dismiss(), []));

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <>
      <Row gap="md" style={styles.searchBar}>
        <Column fills>
          <TextField
            autoFocus
            hidesLabel
            label={homeText.search}
            placeholder={homeText.searchPlaceholder}
            autoCapitalize="none"
            autoCorrect={false}
            clearButtonMode="while-editing"
            enterKeyHint="search"
            maxLength={MEAL_NAME_MAX_LENGTH}
            value={searchText}
            onChangeText={setSearchText}
            testID="search-text"
          />
        </Column>
        <Button variant="text" label={commonText.cancel} onPress={onClose} />
      </Row>
      <MealList searchText={deferredSearchText} />
    </>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
