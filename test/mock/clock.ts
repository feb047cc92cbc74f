/** The mock server's time at the start of each test: Tuesday 1 June, 05:00 at the port. */
export const MOCK_NOW = '2027-06-01T12:00:00.000Z';
