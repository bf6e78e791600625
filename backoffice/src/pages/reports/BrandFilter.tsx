import {formatBrand} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import OptionFilter from '../../components/OptionFilter';

interface BrandFilterProps {
  brands: string[];
  value: string | undefined;
  onChange(brand: string | undefined): void;
}

/** Brands are compared without case, as on the server. */
export default function BrandFilter({
  brands,
  value,
  onChange,
}: BrandFilterProps): ReactElement {
  const knownBrand = brands.find(
    brand => brand.toLowerCase() === value?.toLowerCase(),
  );
  return (
    <OptionFilter
      label="Brand"
      width={260}
      options={brands.map(brand => ({value: brand, label: formatBrand(brand)}))}
      value={knownBrand ?? value}
      onChange={onChange}
    />
  );
}
