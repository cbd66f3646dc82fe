import { setUpTestCarrier } from '../support/test-carrier';
import { describeCallControlContract } from './call-control-contract';
import { describeCallingContract } from './calling-contract';

const fixture = setUpTestCarrier();

describe('the local carrier', () => describeCallControlContract(fixture));
describe('the local calling client', () => describeCallingContract(fixture));
