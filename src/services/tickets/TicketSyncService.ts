import {
  ApiError,
  getErrorCode,
  isPermanentRefusal,
  MAX_TICKET_CLAIM_COUNT,
  type Ticket,
} from '@cartpenny/domain';
import {keyBy} from 'es-toolkit/array/keyBy';
import type {AccountServices} from '../accountServices';
import type {LocalTicket} from './TicketRepository';
import {createTicketRequest, type TicketService} from './TicketService';

export class TicketSyncService {
  constructor(
    private readonly services: AccountServices,
    private readonly ticketService: TicketService,
  ) {}

  /** Moves the tickets that were sent as a guest to the signed-in account. */
  async claimTickets(localTickets: LocalTicket[]): Promise<void> {
    const guestTickets = localTickets
      .filter(({token}) => token)
      .slice(0, MAX_TICKET_CLAIM_COUNT);
    if (guestTickets.length === 0) {
      return;
    }
    await this.services.api.tickets.claimTickets({
      body: {tokens: guestTickets.flatMap(({token}) => token ?? [])},
    });
    await this.ticketService.commitChanges(async repository => {
      for (const {id} of guestTickets) {
        await repository.updateTicket(id, {token: null});
      }
    });
  }

  async refreshAccountTickets(localTickets: LocalTicket[]): Promise<void> {
    const {tickets} = await this.services.api.tickets.listTickets();
    await this.replaceTickets(
      localTickets.filter(({token}) => !token),
      tickets,
    );
  }

  async refreshGuestTickets(guestTickets: LocalTicket[]): Promise<void> {
    const responses = await Promise.all(
      guestTickets.map(ticket =>
        this.services.api.tickets
          .getTicket(createTicketRequest(ticket))
          .catch((error: unknown) =>
            getErrorCode(error) === 'not_found' ? [] : Promise.reject(error),
          ),
      ),
    );
    await this.replaceTickets(guestTickets, responses.flat());
  }

  async reportReadReplies(localTickets: LocalTicket[]): Promise<void> {
    for (const ticket of localTickets) {
      if (ticket.unreportedReplyId) {
        const updatedTicket = await this.services.api.tickets.markReplyRead({
          ...createTicketRequest(ticket),
          body: {replyId: ticket.unreportedReplyId},
        });
        await this.ticketService.commitChanges(repository =>
          repository.saveTicket(updatedTicket),
        );
      }
    }
  }

  async uploadScreenshots(localTickets: LocalTicket[]): Promise<void> {
    for (const ticket of localTickets) {
      if (ticket.screenshotPath) {
        await this.uploadScreenshot(ticket, ticket.screenshotPath);
      }
    }
  }

  private async uploadScreenshot(
    ticket: LocalTicket,
    path: string,
  ): Promise<void> {
    const {api, device, media} = this.services;
    const request = createTicketRequest(ticket);
    let updatedTicket: Ticket | undefined;
    let errorCode: string | null = null;
    try {
      if (!(await device.files.getFileUri(path))) {
        throw new ApiError(
          422,
          'corrupt_image',
          `no file exists at path ${path}`,
        );
      }
      const key = await media.uploadPhoto(path, {
        ticketToken: request.ticketToken,
      });
      updatedTicket = await api.tickets.attachScreenshot({
        ...request,
        body: {key},
      });
    } catch (error) {
      if (!isPermanentRefusal(error)) {
        throw error;
      }
      errorCode = error.code;
    }
    await this.ticketService.commitChanges(async repository => {
      if (updatedTicket) {
        await repository.saveTicket(updatedTicket);
      }
      await repository.updateTicket(ticket.id, {
        screenshot_path: null,
        screenshot_error_code: errorCode,
      });
    });
    await device.files.removePath(path);
  }

  /** `requestedTickets` were saved before the request, so a ticket created meanwhile is not deleted. */
  private async replaceTickets(
    requestedTickets: LocalTicket[],
    serverTickets: Ticket[],
  ): Promise<void> {
    const requestedById = keyBy(requestedTickets, ({id}) => id);
    const serverById = keyBy(serverTickets, ({id}) => id);
    const deletedTickets = requestedTickets.filter(({id}) => !serverById[id]);
    const changedTickets = serverTickets.filter(
      ({id, revision, readReplyId}) =>
        revision !== requestedById[id]?.revision ||
        readReplyId !== requestedById[id].readReplyId,
    );
    if (deletedTickets.length + changedTickets.length > 0) {
      await this.ticketService.commitChanges(async repository => {
        await repository.deleteTickets(deletedTickets.map(({id}) => id));
        for (const ticket of changedTickets) {
          await repository.saveTicket(ticket);
        }
      });
    }
    for (const {screenshotPath} of deletedTickets) {
      if (screenshotPath) {
        await this.services.device.files.removePath(screenshotPath);
      }
    }
  }
}
