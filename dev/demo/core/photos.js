const fs = require('node:fs');
const path = require('node:path');
const { initWasm, Resvg } = require('@resvg/resvg-wasm');
const { once } = require('lodash');

const PHOTO_WIDTH = 640;

/** Colour name to [garment colour, background tint]. */
const PALETTE = {
  Black: ['#33373F', '#ECEDF1'],
  Blue: ['#7FA8DC', '#E8F0FB'],
  Brown: ['#7A5540', '#F3EAE2'],
  Camel: ['#B67D48', '#F6EDE1'],
  Coral: ['#E8735A', '#FDEBE4'],
  Green: ['#2F6B58', '#E3F0E9'],
  Grey: ['#9097A3', '#EEF0F4'],
  Indigo: ['#3C5A8A', '#E6ECF6'],
  Lilac: ['#A793CC', '#F1ECFA'],
  Mustard: ['#D9A13B', '#FBF2DD'],
  Navy: ['#35508A', '#E9ECF5'],
  Oat: ['#E2CDA6', '#F7F1E6'],
  Olive: ['#737C4A', '#EFF1E1'],
  Pink: ['#E09E9C', '#FBECEB'],
  Red: ['#B9404F', '#FBE9EA'],
  Sage: ['#7F9F87', '#E7F0E8'],
  Sky: ['#5B9BB5', '#E5F1F6'],
  Teal: ['#3F7F78', '#E2F1EF'],
};

const loadRenderer = once(() =>
  initWasm(fs.readFileSync(require.resolve('@resvg/resvg-wasm/index_bg.wasm'))),
);

/** Draws `art/<artName>.svg` in a colour of PALETTE and returns it as a PNG file. */
async function renderPhoto(artName, colorName) {
  await loadRenderer();
  const [garmentColor, backgroundColor] = PALETTE[colorName];
  const svg = fs
    .readFileSync(path.join(__dirname, 'art', `${artName}.svg`), 'utf8')
    .replace(/ color="#\w+"/, ` color="${garmentColor}"`)
    .replace(/(id="background"[^>]* fill=")#\w+/, `$1${backgroundColor}`);
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: PHOTO_WIDTH } }).render();
  return { name: `${artName}.png`, mimeType: 'image/png', buffer: Buffer.from(image.asPng()) };
}

module.exports = { renderPhoto };
