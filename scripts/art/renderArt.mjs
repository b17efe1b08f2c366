// Renders the app's icons and the starter library's covers and diagrams. Run with `npm run art`.
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import Jimp from 'jimp-compact';

import {
  ALTERNATE_PALETTES,
  DEFAULT_PALETTE,
  drawAdaptiveForeground,
  drawIcon,
  drawMonochromeIcon,
  drawSplashIcon,
} from './icon.mjs';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/assets');
const STARTER_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend/internal/starter');
const LABEL_FONT_PATH = path.join(STARTER_DIRECTORY, 'typeset/fonts/Poppins-SemiBold.ttf');

const ICON_WIDTH = 1024;
// The typesetter requires the images of one rulebook to differ in width.
const COVER_WIDTH = 800;
const DIAGRAM_WIDTH = 1120;

const encodeJpeg = (image) => image.quality(86).getBufferAsync(Jimp.MIME_JPEG);
const encodePng = (image) => image.deflateStrategy(0).getBufferAsync(Jimp.MIME_PNG);
const encodeOpaquePng = (image) => encodePng(image.colorType(2));

async function writeImage(outputPath, svg, width, encodeImage) {
  const rendered = new Resvg(svg, {
    fitTo: { mode: 'width', value: width },
    font: { loadSystemFonts: false, fontFiles: [LABEL_FONT_PATH] },
  }).render();
  const image = await Jimp.read(rendered.asPng());
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, await encodeImage(image));
  console.log(path.relative(ROOT_DIRECTORY, outputPath));
}

async function renderIcons() {
  const writeIcon = (name, svg, encodeImage) =>
    writeImage(path.join(ASSET_DIRECTORY, `${name}.png`), svg, ICON_WIDTH, encodeImage);

  await writeIcon('icon', drawIcon(DEFAULT_PALETTE), encodeOpaquePng);
  await writeIcon('adaptive-icon', drawAdaptiveForeground(DEFAULT_PALETTE), encodePng);
  await writeIcon('monochrome-icon', drawMonochromeIcon(), encodePng);
  await writeIcon('splash-icon', drawSplashIcon(), encodePng);
  for (const [name, palette] of Object.entries(ALTERNATE_PALETTES)) {
    await writeIcon(`icons/${name}`, drawIcon(palette), encodeOpaquePng);
    await writeIcon(`icons/${name}-foreground`, drawAdaptiveForeground(palette), encodePng);
  }
}

/** Renders each module of games/, which exports `drawCover` and optionally `drawDiagram`. */
async function renderGames() {
  for (const fileName of await readdir(path.join(import.meta.dirname, 'games'))) {
    const { drawCover, drawDiagram } = await import(`./games/${fileName}`);
    const outputDirectory = path.join(STARTER_DIRECTORY, 'games', path.parse(fileName).name);
    await writeImage(path.join(outputDirectory, 'cover.jpg'), drawCover(), COVER_WIDTH, encodeJpeg);
    if (drawDiagram) {
      await writeImage(
        path.join(outputDirectory, 'diagram.png'),
        drawDiagram(),
        DIAGRAM_WIDTH,
        encodeOpaquePng,
      );
    }
  }
}

await renderIcons();
await renderGames();
