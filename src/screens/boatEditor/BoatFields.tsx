import { BOAT_LIMITS, BOAT_TYPES, type BoatType, PRESET_BOATS } from '@keelway/domain/boat';
import type { ReactElement } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { createStyles } from '../../theme';
import { BOAT_ICONS } from '../../utils/boatLabels';
import { UNKNOWN_FIGURE } from '../../utils/guidanceText';
import { getDistanceUnits } from '../../utils/units';
import {
  type BoatDraft,
  type BoatFormValues,
  formatField,
  formatFieldRange,
  type NumberFieldName,
  type NumberFormat,
} from './boatForm';
import { DimensionDiagram } from './DimensionDiagram';

const MAX_NUMBER_LENGTH = 10;

interface BoatFieldsProps {
  form: UseFormReturn<BoatFormValues, unknown, BoatDraft>;
  format: NumberFormat;
}

export function BoatFields({ form, format }: BoatFieldsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, getValues, setValue } = form;
  const { errors } = useFormState({ control });
  const values = useWatch({ control, compute: (formValues: BoatFormValues) => formValues });
  const lengthUnit = t(format.units === 'imperial' ? 'units.ft' : 'units.m');

  function changeType(type: BoatType): void {
    const getTypicalSpeed = (boatType: BoatType): string =>
      formatField('cruiseKmh', PRESET_BOATS[boatType].cruiseKmh, format);
    // A speed that the user has typed stays.
    if (['', getTypicalSpeed(values.type)].includes(getValues('cruiseKmh'))) {
      setValue('cruiseKmh', getTypicalSpeed(type), { shouldDirty: true, shouldValidate: true });
    }
    setValue('type', type, { shouldDirty: true });
  }

  function describeDimension(name: NumberFieldName): { text: string; isInvalid: boolean } {
    return { text: `${values[name].trim() || UNKNOWN_FIGURE} ${lengthUnit}`, isInvalid: errors[name] !== undefined };
  }

  function renderNumberField(name: NumberFieldName, unit: string = lengthUnit): ReactElement {
    return (
      <FormTextField
        control={control}
        name={name}
        label={t(`boatEditor.fields.${name}`)}
        suffix={unit}
        errorText={t(`boatEditor.errors.${name}`, { ...formatFieldRange(name, format), unit })}
        inputMode="decimal"
        maxLength={MAX_NUMBER_LENGTH}
        style={styles.field}
      />
    );
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        errorText={t('form.invalidName', { maxLength: BOAT_LIMITS.maxNameLength })}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Section title={t('boatEditor.type')}>
        <SegmentedControl
          accessibilityLabel={t('boatEditor.type')}
          options={BOAT_TYPES.map(type => ({
            value: type,
            label: t(`boatEditor.types.${type}`),
            icon: BOAT_ICONS[type],
          }))}
          value={values.type}
          onChange={changeType}
        />
      </Section>
      <DimensionDiagram
        type={values.type}
        length={describeDimension('lengthM')}
        draft={describeDimension('draftM')}
        airDraft={describeDimension('airDraftM')}
      />
      <Row gap="md" style={styles.fieldRow}>
        {renderNumberField('lengthM')}
        {renderNumberField('beamM')}
      </Row>
      <Row gap="md" style={styles.fieldRow}>
        {renderNumberField('draftM')}
        {renderNumberField('airDraftM')}
      </Row>
      <Text variant="footnote" color="textSecondary">
        {t('boatEditor.measuringNote')}
      </Text>
      <Row>{renderNumberField('cruiseKmh', t(`units.${getDistanceUnits(format).speedUnit}`))}</Row>
      <Card>
        <ListRow
          title={t('boatEditor.active')}
          subtitle={t('boatEditor.activeNote')}
          trailing={
            <Toggle
              accessibilityLabel={t('boatEditor.active')}
              isOn={values.isActive}
              onChange={isActive => setValue('isActive', isActive, { shouldDirty: true })}
            />
          }
        />
      </Card>
    </>
  );
}

const useStyles = createStyles(() => ({ fieldRow: { alignItems: 'flex-start' }, field: { flex: 1 } }));
