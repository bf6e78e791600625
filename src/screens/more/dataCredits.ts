export const DATA_CREDITS = [
  {
    title: 'Open Food Facts',
    description:
      'Product data (ODbL) and photos (CC BY-SA), by its contributors',
    url: 'https://world.openfoodfacts.org',
  },
  {
    title: 'Fluent Emoji',
    description: 'Food pictures, © Microsoft Corporation (MIT)',
    url: 'https://github.com/microsoft/fluentui-emoji',
  },
  {
    title: 'Phishing URL Blocklist',
    description:
      'By malware-filter, from OpenPhish, PhishTank and IPThreat (CC BY-SA 4.0)',
    url: 'https://gitlab.com/malware-filter/phishing-filter',
  },
  {
    title: 'Online Malicious URL Blocklist',
    description: 'By malware-filter, from URLhaus (CC0)',
    url: 'https://gitlab.com/malware-filter/urlhaus-filter',
  },
  {
    title: 'Scam Blocklist',
    description: 'By DurableNapkin (MIT)',
    url: 'https://github.com/durablenapkin/scamblocklist',
  },
  {
    title: 'GeoNames',
    description: 'Postal codes and place names (CC BY 4.0)',
    url: 'https://www.geonames.org',
  },
  {
    title: 'US Census Bureau',
    description: 'State and county borders (public domain)',
    url: 'https://www.census.gov',
  },
  {
    title: 'Natural Earth',
    description: 'Coasts, lakes and rivers (public domain)',
    url: 'https://www.naturalearthdata.com',
  },
  {
    title: 'PaddleOCR',
    description: 'Reads the text on receipts (Apache 2.0)',
    url: 'https://github.com/PaddlePaddle/PaddleOCR',
  },
];
