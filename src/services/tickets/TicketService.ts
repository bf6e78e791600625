import {MAX_APP_DESCRIPTION_LENGTH, type TicketLink} from '@cartpenny/domain';
import {Emitter} from '../../utils/emitter';
import {GUEST_USER_ID, type AccountServices} from '../accountServices';
import {
  TicketRepository,
  type LocalTicket,
  type TicketDraft,
} from './TicketRepository';

/** Returns the request fields that address a ticket as its owner. */
export function createTicketRequest({id, token}: LocalTicket): {
  params: {ticketId: string};
  ticketToken?: string;
} {
  return {params: {ticketId: id}, ticketToken: token ?? undefined};
}

/** Saves one account's tickets and sends its drafts. A draft is deleted only when the server has acknowledged it. */
export class TicketService {
  readonly snapshots = new Emitter<LocalTicket[]>();
  readonly repository: TicketRepository;

  constructor(private readonly services: AccountServices) {
    this.repository = new TicketRepository(services.database, services.userId);
  }

  /** Runs `applyChanges` in a transaction and then publishes the tickets. */
  commitChanges(
    applyChanges?: (repository: TicketRepository) => Promise<void>,
  ): Promise<void> {
    const {database, userId} = this.services;
    return database.runTransaction(async transaction => {
      const repository = new TicketRepository(transaction, userId);
      await applyChanges?.(repository);
      const tickets = await repository.listTickets();
      transaction.onCommit(() => this.snapshots.emit(tickets));
    });
  }

  loadTickets(): Promise<void> {
    return this.services.isGuest
      ? this.commitChanges()
      : this.importGuestData();
  }

  async createTicket(
    draftKey: string,
    {id, editKey, contactEmail, message, screenshotPath}: TicketDraft,
    link: TicketLink,
  ): Promise<void> {
    const {api, device} = this.services;
    const {version, buildNumber, systemDescription} = device.appInfo;
    const appDescription = `${version} (${buildNumber}), ${systemDescription}`;
    const {ticket, token} = await api.tickets.createTicket({
      body: {
        ...link,
        id,
        editKey: editKey ?? undefined,
        contactEmail: contactEmail ?? '',
        message,
        appDescription: appDescription.slice(0, MAX_APP_DESCRIPTION_LENGTH),
      },
    });
    await this.commitChanges(async repository => {
      await repository.saveTicket(ticket);
      await repository.updateTicket(id, {
        token,
        screenshot_path: screenshotPath,
      });
      await repository.deleteDraft(draftKey);
    });
  }

  async addMessage(
    ticket: LocalTicket,
    {id, message}: TicketDraft,
  ): Promise<void> {
    const updatedTicket = await this.services.api.tickets.addMessage({
      ...createTicketRequest(ticket),
      body: {id, message},
    });
    await this.commitChanges(async repository => {
      await repository.saveTicket(updatedTicket);
      await repository.deleteDraft(ticket.id);
    });
  }

  /** Screenshots move to the account's directory, so that sign-out removes them. */
  private async importGuestData(): Promise<void> {
    const {database, device, media} = this.services;
    const oldPaths = await new TicketRepository(
      database,
      GUEST_USER_ID,
    ).listScreenshotPaths();
    const newPathByOldPath = new Map<string, string | null>();
    for (const oldPath of oldPaths) {
      const uri = await device.files.getFileUri(oldPath);
      // A failed copy, as on a full disk, must not fail the sign-in.
      newPathByOldPath.set(
        oldPath,
        uri && (await media.savePhoto({uri, byteSize: 0}).catch(() => oldPath)),
      );
    }
    await this.commitChanges(repository =>
      repository.importGuestRows(newPathByOldPath),
    );
    for (const [oldPath, newPath] of newPathByOldPath) {
      if (newPath !== oldPath) {
        await device.files.removePath(oldPath);
      }
    }
  }
}
