const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { buildSync } = require('esbuild');

const OUTPUT_PATH = join(__dirname, '../assets/pdf-viewer.generated.html');
const SCRIPT_TAG = '<script src="main.ts"></script>';

/**
 * Bundles this directory and pdf.js into one page, which the app ships as an asset. Each Metro
 * configuration calls it, so that no build of the app has a missing or outdated page.
 */
function buildPdfViewer() {
  const { outputFiles } = buildSync({
    entryPoints: [join(__dirname, 'main.ts')],
    bundle: true,
    minify: true,
    write: false,
    // The oldest browsers that pdf.js's legacy build supports.
    target: ['chrome118', 'safari16.4'],
  });
  const template = readFileSync(join(__dirname, 'index.html'), 'utf8');
  const inlineScript = `<script>${outputFiles[0].text}</script>`;
  // A replacement string would have its "$" patterns expanded.
  writeFileSync(
    OUTPUT_PATH,
    template.replace(SCRIPT_TAG, () => inlineScript),
  );
}

module.exports = { buildPdfViewer };
