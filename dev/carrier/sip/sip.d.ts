// The package ships no types. These cover the part that the carrier uses.
declare module 'sip' {
  export type Params = Record<string, string | number | null | undefined>;

  export interface NameAddress {
    uri: string;
    params?: Params;
  }

  export interface Via {
    protocol: string;
    host: string;
    port?: number;
    params: Params;
  }

  export interface Headers {
    via: [Via, ...Via[]];
    from: NameAddress;
    to: NameAddress;
    'call-id': string;
    cseq: { seq: number; method: string };
    contact?: NameAddress[];
    allow?: string;
    expires?: string;
    privacy?: string;
    'content-type'?: string;
    'max-forwards'?: string;
  }

  export interface Request {
    method: string;
    uri: string;
    headers: Headers;
    content?: string;
  }

  export interface Response {
    status: number;
    headers: Headers;
    content?: string;
  }

  export type Message = Request | Response;

  export interface MessageParts {
    headers?: Partial<Headers>;
    content?: string;
  }

  export interface Connection {
    protocol: string;
    send: (message: Message) => void;
    release: () => void;
  }

  export interface Transaction {
    message: (message: Message, source: object) => void;
  }

  export interface ServerTransaction extends Transaction {
    send: (response: Response) => void;
  }

  export interface TransactionLayer {
    createServerTransaction: (request: Request, connection: Connection) => ServerTransaction;
    createClientTransaction: (
      connection: Connection,
      request: Request,
      onResponse: (response: Response) => void,
    ) => Transaction;
    getServer: (message: Message) => ServerTransaction | undefined;
    getClient: (response: Response) => Transaction | undefined;
    destroy: () => void;
  }

  /** Omits each header that it cannot parse, required ones included. */
  export function parse(datagram: Buffer): Message | undefined;
  export function stringify(message: Message): string;
  export function parseUri(uri: string): { user?: string } | undefined;
  export function generateBranch(): string;
  export function makeTransactionLayer(): TransactionLayer;
  export function makeResponse(
    request: Request,
    status: number,
    reason: string,
    parts?: MessageParts,
  ): Response;
}
