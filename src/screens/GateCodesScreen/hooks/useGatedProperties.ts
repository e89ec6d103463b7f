import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {
  type CachedProperty,
  gateCodesAtom,
  propertiesAtom,
} from '@/atoms/cache';
import {pendingEditsAtom} from '@/atoms/pendingEdits';
import {filterProperties} from '@/search/filterProperties';

/** A query such as "#12" names a code, although its digits also match house numbers. */
const CODE_ONLY_QUERY_PATTERN = /^[#*]|[#*]$/;

export interface GatedProperties {
  /** Properties with a non-blank gate code or a pending edit, sorted by name. */
  gatedProperties: readonly CachedProperty[];
  /** Those of them whose name, address or code matches the query. */
  matchingProperties: readonly CachedProperty[];
}

export function useGatedProperties(query: string): GatedProperties {
  const properties = useAtomValue(propertiesAtom);
  const gateCodes = useAtomValue(gateCodesAtom);
  const pendingEdits = useAtomValue(pendingEditsAtom);

  return useMemo(() => {
    const gatedProperties = properties.filter(
      ({id}) => gateCodes[id]?.code || pendingEdits[id],
    );
    const codeQuery = query.trim().toLowerCase();
    if (codeQuery === '') {
      return {gatedProperties, matchingProperties: gatedProperties};
    }

    const addressMatches = new Set(
      CODE_ONLY_QUERY_PATTERN.test(codeQuery)
        ? []
        : filterProperties(gatedProperties, query),
    );
    const matchingProperties = gatedProperties.filter(
      property =>
        addressMatches.has(property) ||
        gateCodes[property.id]?.code.toLowerCase().includes(codeQuery) ||
        pendingEdits[property.id]?.newCode.toLowerCase().includes(codeQuery),
    );
    return {gatedProperties, matchingProperties};
  }, [properties, gateCodes, pendingEdits, query]);
}
