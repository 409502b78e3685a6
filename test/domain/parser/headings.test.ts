import { parseLines, parseText } from './support';

describe('document type', () => {
  test.each([
    ['quote a new fence $900', 'estimate'],
    ['New fence, $900. Make this an estimate.', 'estimate'],
    ['new invoice mow $50', 'invoice'],
    ['estimate fee $50', undefined],
    ['mow $50', undefined],
  ])('reads "%s" as %s', (text, expectedType) => {
    expect(parseText(text).type).toBe(expectedType);
  });
});

describe('new clients', () => {
  test.each([
    ['Invoice Maple Street Cafe mow $50', 'Maple Street Cafe'],
    ['invoice maple street cafe mow $50', 'Maple Street Cafe'],
    ['INVOICE DANA REYES MOW $50', 'Dana Reyes'],
    ['bill mike and sarah thompson mow $50', 'Mike and Sarah Thompson'],
    ['Bill Harrow & Pike, LLC for mow $50', 'Harrow & Pike, LLC'],
    ['mow for Mrs. O’Neil, $50', 'Mrs. O’Neil'],
    ['Mow $50. Client is José de la Cruz.', 'José de la Cruz'],
    ["bill kevin o'brien mow $50", "Kevin O'Brien"],
    ['Dana Reyes\nmow $50', 'Dana Reyes'],
    ['mow $50 send the bill to the Hendersons', 'The Hendersons'],
  ])('separates the client from the item in %j', (text, clientName) => {
    expect(parseText(text)).toMatchObject({ clientName, lines: [{ description: 'Mow' }] });
  });

  test.each([
    ['invoice dana reyes fire pit 1250 gravel 130', 'Fire pit'],
    ['Invoice Dana Reyes Replaced toilet $250', 'Replaced toilet'],
  ])('ends the name before the first item of "%s"', (text, expectedDescription) => {
    expect(parseText(text).lines[0].description).toBe(expectedDescription);
  });

  test.each([
    'quote pavers 300 sq ft at 12',
    'estimate for gazebo, $4000',
    'Invoice for March bookkeeping $200',
    '$8 for Teflon tape',
    'brake pads for Honda Civic $60',
  ])('finds no client in "%s"', (text) => {
    expect(parseText(text).clientName).toBeUndefined();
  });
});

describe('saved clients', () => {
  const clients = [
    { id: 'cafe', name: 'Maple Street Café' },
    { id: 'paint', name: 'The Paint & Tile Shop' },
    { id: 'dana', name: 'Dana Okafor' },
    { id: 'sam-lee', name: 'Sam Lee' },
    { id: 'sam-ito', name: 'Sam Ito' },
  ];

  test.each([
    ['invoice maple street cafe mow $50', 'cafe'],
    ['Invoice Maple Street mow $50', 'cafe'],
    ['invoice the paint and tile shop mow $50', 'paint'],
    ['dana okafor mow $50', 'dana'],
    ['mow for Mrs. Okafor $50', 'dana'],
  ])('matches "%s"', (text, clientId) => {
    const clientName = clients.find(({ id }) => id === clientId).name;

    expect(parseText(text, { clients })).toMatchObject({
      clientId,
      clientName,
      lines: [{ description: 'Mow' }],
    });
  });

  test.each(['Sam', 'Dana Smith'])('offers "%s" as a new client', (clientName) => {
    expect(parseText(`Invoice ${clientName}`, { clients })).toEqual({
      lines: [],
      type: 'invoice',
      clientName,
    });
  });

  test('reads the same lines whether or not the client is saved', () => {
    const text = 'Invoice Maple Street Cafe fix faucet 2 hours at $85 an hour haul away old sink';

    expect(parseLines(text, { clients })).toEqual(parseLines(text));
  });
});
