import { getLocales } from 'expo-localization';
import { type ReactNode, useState } from 'react';

import { ENZYME_CATALOG } from '@/constants/enzymeCatalog';
import {
  Chip,
  ChipGroup,
  Column,
  FieldError,
  ListCard,
  RadioRow,
  Screen,
  SegmentedControl,
} from '@/design-system';
import type { EnzymeDetails, NewEnzyme } from '@/domain/enzyme';
import { type Region, resolveRegion } from '@/domain/region';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { enzymeText } from '@/locales/en/enzymes';

import { EnzymeFields } from './EnzymeFields';
import { EnzymeSaveFooter } from './EnzymeSaveFooter';
import type { EnzymeForm } from './useEnzymeForm';

interface Selection {
  region: Region;
  /** Null selects the custom form. */
  brand: string | null;
  product?: EnzymeDetails;
  isProductMissing?: boolean;
}

function selectRegion(region: Region): Selection {
  return { region, brand: Object.keys(ENZYME_CATALOG[region])[0] ?? null };
}

interface EnzymeChooserProps {
  customForm: EnzymeForm;
  /** The introduction above the catalog. */
  children: ReactNode;
  hasHeader: boolean;
  onSave: (enzyme: NewEnzyme) => Promise<unknown>;
}

/** A screen for picking a catalog product or entering a custom one. */
export function EnzymeChooser({
  customForm,
  children,
  hasHeader,
  onSave,
}: EnzymeChooserProps): ReactNode {
  const [selection, setSelection] = useState(() =>
    selectRegion(resolveRegion(getLocales()[0].regionCode)),
  );
  const { region, brand, product } = selection;
  const productsByBrand = ENZYME_CATALOG[region];

  const save = useAsyncAction(async () => {
    if (brand === null) {
      await customForm.handleSubmit((details) => onSave({ ...details, isCustom: true }))();
    } else if (product) await onSave({ ...product, isCustom: false });
    else setSelection({ ...selection, isProductMissing: true });
  });

  const footer = (
    <>
      {selection.isProductMissing && <FieldError message={enzymeText.selectionError} />}
      <EnzymeSaveFooter save={save} />
    </>
  );

  return (
    <Screen hasHeader={hasHeader} footer={footer}>
      {children}
      <Column gap="sm">
        <SegmentedControl
          label={enzymeText.region}
          options={enzymeText.regionOptions}
          value={region}
          onChange={(selectedRegion) => setSelection(selectRegion(selectedRegion))}
        />
        <ChipGroup label={enzymeText.brand}>
          {Object.keys(productsByBrand).map((option) => (
            <Chip
              key={option}
              role="radio"
              label={option}
              isSelected={option === brand}
              onPress={() => setSelection({ region, brand: option })}
            />
          ))}
          <Chip
            role="radio"
            icon="add"
            label={enzymeText.custom}
            isSelected={brand === null}
            onPress={() => setSelection({ region, brand: null })}
            testID="enzyme-custom"
          />
        </ChipGroup>
      </Column>
      {brand === null ? (
        <EnzymeFields control={customForm.control} />
      ) : (
        <ListCard role="radiogroup" aria-label={enzymeText.strength}>
          {productsByBrand[brand]?.map((option) => (
            <RadioRow
              key={option.name}
              title={option.name}
              description={enzymeText.formatLipase(option.lipaseUnitsPerPill)}
              isSelected={option === product}
              onPress={() => setSelection({ region, brand, product: option })}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
