import { expect, test } from 'vitest';

import { describeModels } from './model-names';

test('names each family of models once', () => {
  expect(describeModels(['meteoswiss_icon_ch1', 'meteoswiss_icon_ch2', 'ecmwf_ifs'])).toBe(
    'Forecast from the MeteoSwiss ICON and ECMWF global models.',
  );
});

test('shows the identifier of an unknown model', () => {
  expect(describeModels(['bom_access'])).toBe('Forecast from the bom_access model.');
});
