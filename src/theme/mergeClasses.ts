import {type ClassValue, clsx} from 'clsx';
import {extendTailwindMerge} from 'tailwind-merge';

import typeScale from './typeScale.json';

const mergeTailwindClasses = extendTailwindMerge({
  extend: {classGroups: {'font-size': [{text: Object.keys(typeScale)}]}},
});

/** Joins class names; of two that set the same style, the later one applies. */
export function mergeClasses(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
