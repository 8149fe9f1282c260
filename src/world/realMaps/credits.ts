/** The credit lines of the source data. CC BY 4.0 requires the app to show the climate line. */
export const REAL_MAP_CREDITS: readonly string[] = [
  'Elevation: ETOPO 2022, NOAA National Centers for Environmental Information.',
  'Land cover: MODIS MCD12C1 (Friedl and Sulla-Menashe), NASA LP DAAC.',
  'Climate: Köppen-Geiger maps by Beck et al. (2023), Scientific Data 10, 724, https://doi.org/10.1038/s41597-023-02549-6, licensed under CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/). Resampled and converted to map tiles.',
  'Coastlines, lakes, rivers and ice: made with Natural Earth.',
];
