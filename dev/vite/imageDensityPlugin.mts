import sharp from 'sharp';
import type { Plugin } from 'vite';

/** Does for `import image from './x.png'` what Metro does on a 3x screen: `x@3x.png`, at the size of `x.png`. */
export function createImageDensityPlugin(): Plugin {
  return {
    name: 'image-density',
    enforce: 'pre',
    load: {
      filter: { id: /\/src\/assets\/images\/[^@]+\.png$/ },
      async handler(path) {
        const { width, height } = await sharp(path).metadata();
        const densePath = JSON.stringify(path.replace(/\.png$/, '@3x.png'));
        return `import uri from ${densePath}; export default { uri, width: ${width}, height: ${height} };`;
      },
    },
  };
}
