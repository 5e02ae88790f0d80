import type { gauges as english } from '../en/gauges';

export const gauges: typeof english = {
  title: 'Seedaten',
  refresh: 'Aktualisieren',
  refreshing: 'Wird aktualisiert',
  measured: '{{station}} · gemessen {{time}}',
  stale: 'veraltet',
  noReading: 'Zurzeit kein Messwert',
  temperature: {
    title: 'Wassertemperatur',
    station: 'Linth bei Weesen',
    explanation: 'Walensee-Abfluss,\nnicht Zürichsee',
  },
  waterPolice: {
    title: 'Temperatur des Zürichsees',
    description: 'Website der Wasserschutzpolizei',
  },
  levels: 'Pegelstände',
  obersee: 'Obersee',
  levelUnit: 'm ü. M.',
  fromMean: 'zum {{month}}-Mittel',
  danger: {
    label: 'Hochwassergefahr {{level}}/5: {{name}}',
    minimal: 'gering',
    moderate: 'mässig',
    considerable: 'erheblich',
    high: 'gross',
    veryHigh: 'sehr gross',
  },
  chart: {
    level: 'Pegel über 7 Tage: von {{min}} bis {{max}} Meter über Meer',
    temperature: 'Wassertemperatur über 7 Tage: von {{min}} bis {{max}} °C',
    loading: 'Die letzten 7 Tage werden geladen …',
    unavailable: 'Die letzten 7 Tage sind zurzeit nicht verfügbar.',
  },
  offline: {
    cached: 'Du siehst die zuletzt empfangenen Werte. Online kommen neue.',
    title: 'Noch keine Messwerte',
    message: 'Geh einmal online. Danach bleiben die letzten Werte auch offline verfügbar.',
  },
  failed: {
    title: 'Aktualisieren fehlgeschlagen',
    cached: 'Du siehst die zuletzt empfangenen Werte. Seelotse versucht es jede Minute erneut.',
    message: 'Der Messdienst des Bundes antwortet nicht. Versuch es in einer Minute nochmals.',
  },
  source: 'Schweizer Zeit. Die Seepegel haben kein Thermometer.\nQuelle: Bundesamt für Umwelt BAFU',
};
