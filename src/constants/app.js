export const APP_NAME = 'Cuewren';

export const APP_VERSION = '1.0.0';

const APACHE_LICENCE = 'Apache License 2.0\napache.org/licenses/LICENSE-2.0';

/** Copyright and licence of each bundled component. Legal names are not translated. */
export const THIRD_PARTY_NOTICES = {
  engine: `© Alpha Cephei Inc.\n${APACHE_LICENCE}`,
  models: `© Alpha Cephei Inc.\n${APACHE_LICENCE}`,
  font: '© 2021 Kil Hyung-jin\nSIL Open Font License 1.1\nscripts.sil.org/OFL',
};

export const ROUTES = {
  library: 'Library',
  prompter: 'Prompter',
  settings: 'Settings',
};
