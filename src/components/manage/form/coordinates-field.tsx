import { type ReactElement, useState } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';
import { formatCoordinates, parseCoordinates } from '@domain/places/parse-coordinates';

import type { ControlledProps, FieldLabelProps } from './fields';

interface CoordinatesFieldProps<Values extends FieldValues> extends FieldLabelProps {
  control: ControlledProps<Values>['control'];
  latitudeName: Path<Values>;
  longitudeName: Path<Values>;
}

/** One text field for two numeric form values, which are NaN while the text is not a position. */
export function CoordinatesField<Values extends FieldValues>({
  control,
  latitudeName,
  longitudeName,
  ...labelProps
}: CoordinatesFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const latitude = useController({ control, name: latitudeName });
  const longitude = useController({ control, name: longitudeName });
  const { ref, value: lat, onChange: setLatitude } = latitude.field;
  const { value: lng, onChange: setLongitude } = longitude.field;
  const [typedText, setTypedText] = useState('');

  function handleChangeText(text: string): void {
    const position = parseCoordinates(text);
    setTypedText(text);
    setLatitude(position?.lat ?? NaN);
    setLongitude(position?.lng ?? NaN);
  }

  // The typed text stays until another control, such as a map, sets a different position.
  const typedPosition = parseCoordinates(typedText);
  const formattedValue = Number.isFinite(lat) && Number.isFinite(lng) ? formatCoordinates({ lat, lng }) : '';
  const isTypedTextCurrent = formattedValue === (typedPosition ? formatCoordinates(typedPosition) : '');
  const isInvalid = latitude.fieldState.invalid || longitude.fieldState.invalid;

  return (
    <TextField
      ref={ref}
      hint={t('manage.coordinates.hint')}
      {...labelProps}
      value={isTypedTextCurrent ? typedText : formattedValue}
      error={isInvalid ? t('manage.coordinates.invalid') : undefined}
      onChangeText={handleChangeText}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
