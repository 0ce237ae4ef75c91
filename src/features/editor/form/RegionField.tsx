import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Region } from '@/api/generated/types.gen';
import { OptionSheet } from './OptionSheet';
import { SelectField } from './SelectField';

interface RegionFieldProps {
  value: Region | null;
  onChange: (region: Region | null) => void;
  error?: string;
  isOptional?: boolean;
}

export function RegionField({ value, onChange, error, isOptional }: RegionFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('editor.fields.region');
  return (
    <>
      <SelectField
        label={label}
        text={value && t(`regions.${value}`)}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => onChange(null) : undefined}
        error={error}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={Object.values(Region).map(region => ({
          value: region,
          label: t(`regions.${region}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
