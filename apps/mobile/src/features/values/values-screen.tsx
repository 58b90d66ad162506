import { spacing } from '@firsthand/design-tokens';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddValueSheet } from './add-value-sheet';
import { ValueCard } from './value-card';
import { ScreenHeader } from '../../application/components/screen-header';
import { useValues } from '../../application/queries/value-queries';
import type { Value } from '../../domain/value';
import { Button } from '../../shared/components/button';
import { Disclosure } from '../../shared/components/disclosure';
import { EmptyState } from '../../shared/components/empty-state';
import { IconButton } from '../../shared/components/icon-button';
import { ListCard } from '../../shared/components/list-card';
import { ListRow } from '../../shared/components/list-row';
import { Screen } from '../../shared/components/screen';
import { ScreenTitle } from '../../shared/components/screen-title';
import { formatCount, formatNumber } from '../../shared/format/number-format';

function openValue({ id }: Value) {
  router.navigate({ pathname: '/values/[id]', params: { id } });
}

export function ValuesScreen() {
  const values = useValues();
  const [isAdding, setIsAdding] = useState(false);
  if (!values) return <Screen />;

  const activeValues = values.filter((value) => !value.archived);
  const archivedValues = values.filter((value) => value.archived);
  const maxDayCount = Math.max(1, ...activeValues.map((value) => value.dayCount));

  return (
    <Screen
      header={
        <ScreenHeader
          trailing={<IconButton icon="add" label="Add a value" onPress={() => setIsAdding(true)} />}
        />
      }
    >
      <ScreenTitle overline="Where your days went" title="Values" />
      {activeValues.length === 0 && (
        <EmptyState
          icon="value"
          title="What do you act for?"
          message="A value is something you work to gain or keep. Each one you name counts the days that served it."
        >
          <Button label="Name a value" onPress={() => setIsAdding(true)} />
        </EmptyState>
      )}
      <View style={styles.list}>
        {activeValues.map((value) => (
          <ValueCard
            key={value.id}
            value={value}
            maxDayCount={maxDayCount}
            onPress={() => openValue(value)}
          />
        ))}
        {archivedValues.length > 0 && (
          <ListCard>
            <Disclosure
              icon="archive"
              title="Archived"
              titleVariant="label"
              detail={formatNumber(archivedValues.length)}
            >
              {archivedValues.map((value) => (
                <ListRow
                  key={value.id}
                  title={value.name}
                  titleVariant="proseSmall"
                  detail={formatCount(value.dayCount, 'day')}
                  onPress={() => openValue(value)}
                />
              ))}
            </Disclosure>
          </ListCard>
        )}
      </View>
      {isAdding && <AddValueSheet activeValues={activeValues} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
