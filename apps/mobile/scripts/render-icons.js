// Renders the app icon and its variants into assets/images.
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { findChromiumPath } = require('./chromium-path');

const DEFAULT_IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

// The tower continues below the 100-unit box, because Android's mask shows part of that margin.
const TOWER_PATH = 'M31 130V68h6V52h5V39h4.5V31h2.5V12h2V31h2.5v8H58V52h5V68h6v62z';
const BACKGROUND = '<rect width="100" height="100" fill="#1E3A5F"/>';
const FOREGROUND = `
  <circle cx="50" cy="50" r="41" fill="none" stroke="#E3BA6A" stroke-width=".7" opacity=".45"/>
  <circle cx="50" cy="50" r="32" fill="#E3BA6A"/>
  <path d="${TOWER_PATH}" fill="#101F33"/>
  <path d="M50 38V130M45.5 50V130M54.5 50V130" stroke="#E3BA6A" stroke-width=".7" opacity=".7"/>`;
const SILHOUETTE = `
  <mask id="tower"><rect width="100" height="100" fill="#fff"/><path d="${TOWER_PATH}"/></mask>
  <circle cx="50" cy="50" r="42" fill="#fff" mask="url(#tower)"/>`;

const ADAPTIVE_VIEW_BOX = '-25 -25 150 150';
const IMAGES = {
  'icon.png': { viewBox: '0 0 100 100', content: BACKGROUND + FOREGROUND },
  'adaptive-icon.png': { viewBox: ADAPTIVE_VIEW_BOX, content: FOREGROUND },
  'monochrome-icon.png': { viewBox: '-45 -45 190 190', content: SILHOUETTE },
  'notification-icon.png': { viewBox: '0 0 100 100', content: SILHOUETTE, size: 96 },
  'splash-icon.png': {
    viewBox: '0 0 100 100',
    content: `<clipPath id="disc"><circle cx="50" cy="50" r="50"/></clipPath>
      <g clip-path="url(#disc)">${BACKGROUND}${FOREGROUND}</g>`,
  },
};

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage();
  for (const [fileName, image] of Object.entries(IMAGES)) {
    const { viewBox, content, size = DEFAULT_IMAGE_SIZE } = image;
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="${viewBox}" style="display:block">${content}</svg>`,
    );
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

renderIcons();
