const street = (name, ...corners) => ({ name, corners });

export const mainStreets = [
  street('High Street', [-5, 0], [6, 0]),
  street('Westmoor Road', [-5, 0], [-29, 0]),
  street('London Road', [6, 0], [30, 0]),
  street('Parkway', [30, 0], [34, 4], [42, 4]),
  street('Northgate', [-2, 0], [-2, 9]),
  street('Beacon Road', [-2, 9], [-2, 25]),
  street('Bridge Street', [-2, 0], [-2, -9]),
  street('Southfields Road', [-2, -9], [-2, -25]),
  street('Station Road', [3, 0], [3, 9]),
  street('Mill Street', [3, 0], [3, -9]),
  street('Infirmary Road', [3, 9], [17, 23]),
  street('College Road', [-6, 0], [-21, 15]),
  street('Foundry Road', [3, -9], [17, -23]),
  street('Priory Road', [-8, -9], [-20, -21]),
  street('Queensway', [-12, 9], [12, 9]),
  street('Eastern Avenue', [12, 9], [12, -9]),
  street('Meadow Way', [12, -9], [-12, -9]),
  street('Western Avenue', [-12, -9], [-12, 9]),
];

/** Where the main streets leave town. No bus uses them. */
export const countryRoads = [
  street('Westmoor Road', [-29, 0], [-160, 0]),
  street('Parkway', [42, 4], [185, 4]),
  street('Beacon Road', [-2, 25], [-2, 60]),
  street('Southfields Road', [-2, -25], [-2, -60]),
  street('Infirmary Road', [17, 23], [50, 56]),
  street('Priory Road', [-20, -21], [-55, -56]),
];
