import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

/** Runs the worklets Babel plugin on the app's files that use Reanimated, as Metro does for the phone. */
export function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {include: /\.tsx?$/, exclude: /node_modules/},
        code: 'react-native-reanimated',
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          parserOpts: {plugins: ['typescript', 'jsx']},
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code;
      },
    },
  };
}
