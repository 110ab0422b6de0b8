// Writes the launcher, launch screen and notification icons of both native projects from the app icon's SVG.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Jangbiro/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
/** An adaptive icon is 108 dp, and a launcher may show only a central circle of 66 dp. */
const ADAPTIVE_VIEW_BOX = '-328 -328 1680 1680';
const TIGHT_VIEW_BOX = '112 112 800 800';

const iconSvg = await readFile('src/assets/artwork/app_icon.svg', 'utf8');
const markElements = iconSvg.slice(iconSvg.indexOf('<g '), iconSvg.lastIndexOf('</svg>'));

function renderSvg(viewBox: string, elements: string): Sharp {
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${elements}</svg>`));
}

/** Android tints these icons and uses only their alpha channel, so the dark details become holes. */
function renderSilhouette(viewBox: string): Sharp {
  const maskElements = markElements.replaceAll(/#FF\w{4}/g, 'white').replaceAll(/#\w{6}/g, 'black');
  return renderSvg(
    viewBox,
    `<mask id="m">${maskElements}</mask><rect width="1024" height="1024" fill="white" mask="url(#m)"/>`,
  );
}

async function writeIcon(image: Sharp, pixelLength: number, filePath: string): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.resize(pixelLength).png({ compressionLevel: 9 }).toFile(filePath);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  await writeIcon(sharp(Buffer.from(iconSvg)), 48 * scale, `${directory}/ic_launcher.png`);
  await writeIcon(renderSvg(ADAPTIVE_VIEW_BOX, markElements), 108 * scale, `${directory}/ic_launcher_foreground.png`);
  await writeIcon(renderSilhouette(ADAPTIVE_VIEW_BOX), 108 * scale, `${directory}/ic_launcher_monochrome.png`);
  await writeIcon(
    renderSilhouette(TIGHT_VIEW_BOX),
    24 * scale,
    `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
  );
}
await writeIcon(
  renderSvg(ADAPTIVE_VIEW_BOX, markElements),
  864,
  `${ANDROID_RESOURCES}/drawable-xxhdpi/launch_mark.png`,
);

// The App Store rejects an icon with an alpha channel.
await writeIcon(sharp(Buffer.from(iconSvg)).removeAlpha(), 1024, `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`);
for (const scale of [2, 3]) {
  const filePath = `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`;
  await writeIcon(renderSvg('0 0 1024 1024', markElements), 200 * scale, filePath);
}
