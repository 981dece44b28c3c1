// Stands in for expo-print in the browser preview: prints posted HTML with a local Chromium.
const { text: readText } = require('node:stream/consumers');

const { getChromiumLaunchOptions } = require('./chromium');

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

async function printHtml(html, launchOptions) {
  const { chromium } = require('@playwright/test');
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await browser.close();
  }
}

async function handlePdfRequest(request, response, next) {
  if (request.url !== '/preview-pdf' || request.method !== 'POST') {
    next();
    return;
  }
  const launchOptions = getChromiumLaunchOptions();
  // The dev server also listens on the local network, for phones, which print by themselves.
  if (!LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress)) {
    response.writeHead(403).end('Only this computer may render PDFs');
  } else if (!launchOptions.executablePath) {
    response.writeHead(501).end('Chromium was not found on PATH or in CHROMIUM_PATH');
  } else {
    try {
      const pdf = await printHtml(await readText(request), launchOptions);
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
    } catch (error) {
      response.writeHead(500).end(error.message);
    }
  }
}

module.exports = { handlePdfRequest };
