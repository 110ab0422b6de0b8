import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Reanimated finds the dependencies of an animation through the worklets Babel plugin, in a browser too. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler|worklets|keyboard-controller)/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          retainLines: true,
          presets: ['@babel/preset-typescript'],
          plugins: ['@babel/plugin-syntax-jsx', 'react-native-worklets/plugin'],
        });
        return { code: result?.code ?? source, map: null };
      },
    },
  };
}
