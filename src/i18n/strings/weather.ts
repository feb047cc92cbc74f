import { defineStrings } from '../defineStrings';

export const weather = defineStrings({
  title: { en: 'Weather', es: 'Clima' },
  wind: { en: 'Wind', es: 'Viento' },
  visibility: { en: 'Visibility', es: 'Visibilidad' },
  empty: { en: 'No weather report yet', es: 'Aún no hay reporte del clima' },
  condition: {
    thunderstorm: { en: 'Thunderstorm', es: 'Tormenta' },
    ice: { en: 'Ice', es: 'Hielo' },
    snow: { en: 'Snow', es: 'Nieve' },
    heavyRain: { en: 'Heavy rain', es: 'Lluvia fuerte' },
    rain: { en: 'Rain', es: 'Lluvia' },
    fog: { en: 'Fog', es: 'Niebla' },
    haze: { en: 'Haze', es: 'Bruma' },
    partlyCloudy: { en: 'Partly cloudy', es: 'Algo nublado' },
    cloudy: { en: 'Cloudy', es: 'Nublado' },
    clear: { en: 'Clear', es: 'Despejado' },
  },
});
