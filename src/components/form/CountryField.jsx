import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCountryOptions } from '../../utils/countryNames.js';
import { createSearchIndex } from '../../utils/createSearchIndex.js';
import { SelectField } from './SelectField.jsx';

const searchCountries = createSearchIndex(country => country.searchText);

export function CountryField(fieldProps) {
  const { t } = useTranslation();
  const [countries] = useState(getCountryOptions);
  return (
    <SelectField
      placeholder={t('pickers.chooseCountry')}
      searchPlaceholder={t('pickers.searchCountries')}
      options={countries}
      searchOptions={searchCountries}
      describeOption={country => ({ title: country.name })}
      {...fieldProps}
    />
  );
}
