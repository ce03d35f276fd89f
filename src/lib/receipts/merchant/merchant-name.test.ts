import { extractName, formatName } from './merchant-name';

test.each([
  ['*** Corner Market ***', 'Corner Market'],
  ['Welcome to Café Lumen!', 'Café Lumen'],
  ['Burger Barn Store #5521', 'Burger Barn'],
  ['Sonnenkorn GmbH & Co. KG', 'Sonnenkorn'],
  ['MERCABUENA, S.A. A-12345678', 'MERCABUENA'],
  ['SERI MURNI SDN BHD (123456-A)', 'SERI MURNI SDN BHD'],
  ['#5521 Burger Barn', 'Burger Barn'],
  ['Burger Barn Tel: 555-0101', 'Burger Barn'],
  ['Burger Barn - 44 Court St', 'Burger Barn'],
  ['Burger Barn "Best in town"', 'Burger Barn'],
  ['Burger Barn Welcomes You', 'Burger Barn'],
  ['L U M E N', 'LUMEN'],
  ['Good As New', 'Good As New'],
  ["ROSA'S", "ROSA'S"],
])('extractName reduces %j to %j', (text, expectedName) => {
  expect(extractName(text).name).toBe(expectedName);
});

test.each([
  ['CORNER MARKET', 'Corner Market'],
  ["TONY'S BBQ", "Tony's BBQ"],
  ["O'HARA & SONS", "O'Hara & Sons"],
  ['THE FOX AND BARREL', 'The Fox and Barrel'],
  ['ÉPICERIE DU PORT', 'Épicerie du Port'],
  ['DENİZ MARKET', 'Deniz Market'],
  ['McAllen deli', 'McAllen deli'],
])('formatName converts %j to %j', (name, expectedName) => {
  expect(formatName(name)).toBe(expectedName);
});
