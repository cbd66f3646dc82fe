import { localNumberSupply } from '@inbox/dev/stand-ins/number-supply';
import { LANDLINE_SUFFIX } from '@inbox/dev/stand-ins/sms-network';
import { CUSTOMER_PHONE } from '../support/test-business';
import { setUpTestServer } from '../support/test-server';
import { describeNumberSupplyContract } from './number-supply-contract';
import { describeSmsSenderContract } from './sms-sender-contract';

describe('the local number supply', () => {
  describeNumberSupplyContract({
    supply: localNumberSupply,
    areaCode: '415',
    unavailableNumber: CUSTOMER_PHONE,
  });
});

describe('the local text network', () => {
  const server = setUpTestServer();

  describeSmsSenderContract({
    sendSms: (sms) => server.smsNetwork.sendSms(sms),
    businessNumber: '+14155550900',
    mobileNumber: CUSTOMER_PHONE,
    landlineNumber: `+1415${LANDLINE_SUFFIX}`,
    listReceivedTexts: async () => server.smsNetwork.sentTexts,
  });
});
