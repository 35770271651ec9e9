import bus from '../../../assets/pins/bus.png';
import ferry from '../../../assets/pins/ferry.png';
import metro from '../../../assets/pins/metro.png';
import rail from '../../../assets/pins/rail.png';
import severe from '../../../assets/pins/severe.png';
import tram from '../../../assets/pins/tram.png';
import warning from '../../../assets/pins/warning.png';

// By mode, or by the severity of a stop's alert.
export const PIN_IMAGES = {
  bus,
  coach: bus,
  rail,
  metro,
  subway: metro,
  tram,
  ferry,
  warning,
  severe,
};

export const PIN_PIXELS_A_POINT = 3;
