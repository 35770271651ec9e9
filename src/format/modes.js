export const MODES = {
  bus: { name: 'Bus', place: 'Bus stop', vehicle: 'bus', platform: 'Stand' },
  coach: { name: 'Coach', place: 'Coach stop', vehicle: 'coach', platform: 'Stand' },
  rail: { name: 'Train', place: 'Railway station', vehicle: 'train', platform: 'Platform' },
  metro: { name: 'Metro', place: 'Metro station', vehicle: 'train', platform: 'Platform' },
  subway: {
    name: 'Underground',
    place: 'Underground station',
    vehicle: 'train',
    platform: 'Platform',
  },
  tram: { name: 'Tram', place: 'Tram stop', vehicle: 'tram', platform: 'Platform' },
  ferry: { name: 'Ferry', place: 'Ferry pier', vehicle: 'ferry', platform: 'Pier' },
};

export function platformName(mode, platform) {
  return platform ? `${MODES[mode].platform} ${platform}` : undefined;
}
