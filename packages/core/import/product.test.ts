import assert from 'node:assert/strict';
import { test } from 'node:test';
import { trainName } from '../model/train.ts';
import { printedTrain } from './product.ts';

test('a product names its long-distance train, or none', () => {
  const products = {
    'ICE 585 (1185)': 'ICE 585',
    'IC 87 (2385)': 'IC 87',
    'FLX 1236 (10)': 'FLX 1236',
    'FLX 10 (1236)': 'FLX 1236',
    'RE 56 (52436) IC 2436': 'IC 2436',
    'IC 2436 RE 56 (52436)': 'IC 2436',
    'BRB RB54 IC2436': 'IC 2436',
    'RE 87, IC 2385': 'IC 2385',
    'RJX 60 / EC 1060': 'RJ 60',
    'RE 5 Ersatz für ICE 598': null,
    'Bus 123 IC 598': null,
    'ICE 0': null,
  };
  for (const [product, name] of Object.entries(products)) {
    const train = printedTrain(product);
    assert.equal(train && trainName(train), name, product);
  }
});
