// An area is the first three digits of its stops' ATCO codes.

// By administrative area code, from the National Public Transport Gazetteer (Department for
// Transport, Open Government Licence v3.0).
// prettier-ignore
const ATCO_AREAS = {
  1: '018', 2: '258', 3: '259', 4: '532', 5: '129', 6: '038', 7: '551', 8: '149', 9: '010',
  10: '554', 11: '571', 12: '522', 13: '523', 14: '513', 15: '076', 16: '511', 17: '109',
  18: '220', 19: '512', 20: '540', 21: '068', 22: '075', 23: '209', 24: '541', 25: '230',
  26: '229', 27: '269', 28: '029', 29: '249', 30: '553', 31: '079', 32: '049', 33: '533',
  34: '582', 35: '531', 36: '228', 37: '227', 38: '019', 39: '339', 40: '521', 41: '059',
  42: '118', 43: '128', 44: '199', 45: '561', 46: '039', 47: '078', 48: '552', 49: '268',
  50: '037', 51: '017', 52: '198', 53: '158', 54: '077', 55: '389', 56: '581', 57: '468',
  58: '359', 59: '159', 60: '119', 61: '534', 62: '572', 63: '069', 64: '030', 65: '036',
  66: '035', 67: '514', 68: '329', 69: '020', 70: '040', 71: '050', 72: '060', 73: '080',
  74: '090', 75: '100', 76: '110', 77: '120', 78: '130', 79: '140', 80: '150', 81: '160',
  82: '490', 83: '180', 84: '190', 85: '210', 86: '240', 87: '250', 88: '260', 89: '270',
  90: '280', 91: '290', 92: '320', 93: '300', 94: '310', 95: '330', 96: '340', 97: '350',
  98: '360', 99: '370', 100: '380', 101: '390', 102: '400', 103: '410', 104: '420', 105: '430',
  106: '440', 107: '450', 108: '460', 109: '200', 111: '639', 112: '630', 113: '649',
  114: '607', 115: '690', 116: '668', 117: '608', 118: '680', 119: '640', 120: '618',
  121: '611', 122: '627', 123: '612', 124: '620', 125: '669', 126: '650', 127: '609',
  128: '670', 129: '613', 130: '628', 131: '638', 132: '617', 133: '616', 134: '602',
  135: '648', 136: '614', 137: '603', 138: '619', 139: '615', 140: '660', 141: '629',
  142: '601', 151: '021', 152: '061', 153: '305',
};

/** By ParticipantRef. Any other author's area is learnt from the stops that it writes about. */
const KNOWN_AUTHORS = new Map([
  ['WYCA', { name: 'West Yorkshire Combined Authority', areas: ['450'] }],
  ['TFGM', { name: 'Transport for Greater Manchester', areas: ['180'] }],
  ['SYMCA', { name: 'South Yorkshire Mayoral Combined Authority', areas: ['370'] }],
  ['MERSEYTRAVEL', { name: 'Merseytravel', areas: ['280'] }],
  ['NEXUS', { name: 'Nexus', areas: ['410'] }],
]);

export const areaOfPlace = (administrativeCode) => ATCO_AREAS[Number(administrativeCode)];

export const describeAuthor = (reference) =>
  KNOWN_AUTHORS.get(reference.toUpperCase()) ?? {
    // The producer takes the spaces out of an author's name.
    name: reference.replace(/(?<=[a-z])(of|and)?(?=[A-Z])/g, ' $1 ').replace(/ +/g, ' '),
    areas: [],
  };
