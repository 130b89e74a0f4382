export const createFault = (message: string, resource: string, field: string, code: string) => ({
  message,
  errors: [{ resource, field, code }],
});

const FAULTS_BY_STATUS: Record<number, object> = {
  401: createFault('Authorization Error', 'Athlete', 'access_token', 'invalid'),
  403: createFault('Forbidden', 'Application', 'Status', 'Inactive'),
  429: createFault('Rate Limit Exceeded', 'Application', 'rate limit', 'exceeded'),
};

export const getFaultByStatus = (status: number) =>
  FAULTS_BY_STATUS[status] ?? { message: 'error' };
