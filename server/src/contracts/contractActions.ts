import {
  contractActionSchema,
  contractCalls,
  type ContractAction,
  type MessageCode,
  type Role,
} from '@housing/domain';
import { refuse } from '../platform/refusal';
import type { Contract } from './contractQueries';

type Obstacle = (contract: Contract) => MessageCode | undefined;

const unlessRequested: Obstacle = ({ status }) =>
  status === 'requested' ? undefined : 'contractNotRequested';

const unlessOpen: Obstacle = ({ propertyIsOpen }) =>
  propertyIsOpen ? undefined : 'bookingPropertyClosed';

const unlessActive: Obstacle = ({ status }) => {
  if (status === 'ending') return 'contractIsEnding';
  return status === 'active' ? undefined : 'contractNotActive';
};

const unlessRunning: Obstacle = (contract) =>
  unlessActive(contract) ?? (contract.hasStarted ? undefined : 'contractNotStarted');

/** Why an action is refused now. The same answers decide which buttons a contract offers. */
const obstacles: Record<ContractAction, Obstacle> = {
  approve: (contract) => unlessRequested(contract) ?? unlessOpen(contract),
  reject: unlessRequested,
  withdraw: (contract) => {
    if (contract.status === 'requested') return undefined;
    return unlessActive(contract) ?? (contract.hasStarted ? 'contractStarted' : undefined);
  },
  cancel: unlessRunning,
  undoCancel: ({ status }) => (status === 'ending' ? undefined : 'contractNotEnding'),
  renew: (contract) =>
    unlessActive(contract) ??
    unlessOpen(contract) ??
    (contract.isRenewedAhead ? 'contractRenewedAhead' : undefined),
  giveBack: unlessRunning,
  undoGiveBack: (contract) =>
    unlessActive(contract) ?? (contract.isGivingBack ? undefined : 'contractNotGivingBack'),
};

export function requireAllowed(action: ContractAction, contract: Contract): void {
  const obstacle = obstacles[action](contract);
  if (obstacle) throw refuse(obstacle);
}

export function actionsOpenTo(role: Role, contract: Contract): ContractAction[] {
  return contractActionSchema.options.filter(
    (action) =>
      contractCalls[action].roles.some((allowed) => allowed === role) &&
      !obstacles[action](contract),
  );
}
