/** Renders the launcher icons and launch images of both platforms from assets/icon/icon.svg. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { resolveProjectPath } from './paths.mjs';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Cuewren/Images.xcassets';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const LEGACY_ICON_DP = 48;
const ADAPTIVE_ICON_DP = 108;
const LAUNCH_ICON_DP = 112;
const IOS_ICON_PIXELS = 1024;
const PNG_COLOR_TYPE_RGB = 2;

const SOURCE_SVG = readFileSync(
  resolveProjectPath('assets/icon/icon.svg'),
  'utf8',
);

const BACKGROUND = '<use href="#background"/><use href="#guide"/>';
const FOREGROUND = '<use href="#foreground"/>';
// A launcher tints the monochrome layer, so only its alpha channel matters.
const MONOCHROME = `<filter id="alpha"><feOffset in="SourceAlpha"/></filter><g filter="url(#alpha)">${FOREGROUND}</g>`;
const ROUNDED = `<clipPath id="corners"><rect width="1024" height="1024" rx="230"/></clipPath><g clip-path="url(#corners)">${BACKGROUND}${FOREGROUND}</g>`;

const ICON_VIEW_BOX = '0 0 1024 1024';
// A launcher shows the central 72 dp of a 108 dp adaptive layer.
const ADAPTIVE_VIEW_BOX = '-256 -256 1536 1536';
const ADAPTIVE_LAYERS = {
  background: BACKGROUND,
  foreground: FOREGROUND,
  monochrome: MONOCHROME,
};

const renderPng = (content, pixelSize, viewBox = ICON_VIEW_BOX) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"><defs>${SOURCE_SVG}</defs>${content}</svg>`;
  const options = {
    fitTo: { mode: 'width', value: pixelSize },
    font: { loadSystemFonts: false },
  };
  return new Resvg(svg, options).render().asPng();
};

const removeAlphaChannel = png =>
  PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });

const writeImage = (relativePath, png) => {
  const filePath = resolveProjectPath(relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, png);
};

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const iconPrefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
  writeImage(`${iconPrefix}.png`, renderPng(ROUNDED, LEGACY_ICON_DP * scale));
  for (const [layerName, content] of Object.entries(ADAPTIVE_LAYERS)) {
    writeImage(
      `${iconPrefix}_${layerName}.png`,
      renderPng(content, ADAPTIVE_ICON_DP * scale, ADAPTIVE_VIEW_BOX),
    );
  }
  writeImage(
    `${ANDROID_RESOURCES}/drawable-${density}/launch_icon.png`,
    renderPng(ROUNDED, LAUNCH_ICON_DP * scale),
  );
}

// The App Store rejects an icon that has an alpha channel.
writeImage(
  `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  removeAlphaChannel(renderPng(BACKGROUND + FOREGROUND, IOS_ICON_PIXELS)),
);
for (const scale of IOS_SCALES) {
  writeImage(
    `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    renderPng(ROUNDED, LAUNCH_ICON_DP * scale),
  );
}
