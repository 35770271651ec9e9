import { toIso } from '../../../functions/src/time/london.js';
import { toXml } from './files.js';

export const siriDocument = (now, deliveryName, delivery) =>
  toXml({
    Siri: {
      '@_xmlns': 'http://www.siri.org.uk/siri',
      '@_version': '2.0',
      ServiceDelivery: {
        ResponseTimestamp: toIso(now),
        ProducerRef: 'SampleTown',
        [deliveryName]: { ResponseTimestamp: toIso(now), ...delivery },
      },
    },
  });

export const siriDirection = ({ directionId }) => ['outbound', 'inbound'][directionId];
