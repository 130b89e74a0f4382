import { WEATHER_CREDIT } from './weather-attribution';
import { Icon } from '../ui/icon';
import { ListGroup } from '../ui/list-group';
import { ListRow } from '../ui/list-row';
import { openLink } from '../ui/open-link';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';

const CREDIT_SECTIONS = [
  {
    title: 'Weather',
    footnote:
      'Open-Meteo publishes the forecasts of national weather services and ECMWF. Ridevane modifies them: it combines models, scales the wind to rider height and adjusts the temperature for elevation. Each verdict names the models that it used.',
    links: [
      WEATHER_CREDIT,
      { label: 'Licence: CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
      {
        label: 'UK Met Office data: CC BY-SA 4.0',
        url: 'https://creativecommons.org/licenses/by-sa/4.0/',
      },
    ],
  },
  {
    title: 'Maps',
    links: [
      { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps' },
      { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
      { label: 'Improve this map', url: 'https://apps.mapbox.com/feedback/' },
    ],
  },
  {
    title: 'Typeface',
    links: [{ label: 'National Park: Open Font License', url: 'https://openfontlicense.org/' }],
  },
];

export function AttributionScreen() {
  return (
    <Screen>
      {CREDIT_SECTIONS.map(({ title, footnote, links }) => (
        <Section key={title} title={title} footnote={footnote}>
          <ListGroup>
            {links.map(({ label, url }) => (
              <ListRow
                key={url}
                title={label}
                trailing={<Icon name="externalLink" size={16} color="muted" />}
                onPress={() => openLink(url)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
