import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import type { FormDraft } from '../../application/forms/form-draft';
import { FormInlineTextField } from '../../application/forms/form-text-field';
import type { MorningFields } from '../../domain/check-in/morning';
import { TEXT_LIMITS } from '../../domain/text';
import { FieldLabel } from '../../shared/components/field-label';
import { ListCard } from '../../shared/components/list-card';

const CLAUSE_PROPS = {
  limit: TEXT_LIMITS.clause,
  prefixMinWidth: 38,
  autoCapitalize: 'none',
} as const;

export function IfThenFields({ form }: { form: FormDraft<MorningFields> }) {
  return (
    <View style={styles.fields}>
      <FieldLabel label="Your rule for that moment" />
      <ListCard>
        <FormInlineTextField
          {...CLAUSE_PROPS}
          form={form}
          name="ifClause"
          label="If"
          prefix="If"
          placeholder="that happens"
        />
        <FormInlineTextField
          {...CLAUSE_PROPS}
          form={form}
          name="thenClause"
          label="Then"
          prefix="Then"
          placeholder="I will do this"
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.sm } });
