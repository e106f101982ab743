export type PushPayload =
  | {
      companions: number;
      kind: 'approval_request';
      plate?: string;
      requestId: string;
      unitLabel: string;
      visitorName: string;
    }
  | { alertId: string; guardName: string; isResend: boolean; kind: 'panic_alert' }
  | { alertId: string; kind: 'supervisor_alert'; visitorName: string }
  | {
      entryAt: number;
      kind: 'visitor_arrival';
      unitLabel: string;
      visitId: string;
      visitorName: string;
    }
  | { incidentId: string; kind: 'high_severity_incident'; title: string };

export interface PushMessage {
  payload: PushPayload;
  /** True when the user opened the notification; false when it arrived in the foreground. */
  wasOpened: boolean;
}

export interface PushGateway {
  /** Returns the function that removes `handler`. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** Resolves to this phone's token, or to null when no push transport is configured. */
  register(): Promise<string | null>;
  send(userIds: string[], payload: PushPayload): Promise<{ deliveredUserIds: string[] }>;
}

/** The part of the gateway that the app uses. */
export type PushReceiver = Pick<PushGateway, 'onMessage' | 'register'>;
/** The part of the gateway that the functions use. */
export type PushSender = Pick<PushGateway, 'send'>;
