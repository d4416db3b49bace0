import { screen, waitFor } from "@testing-library/react-native";

import { renderRequest } from "@test/billing";
import { buildThreeJobRequest } from "@test/billingFactories";
import { pressButton } from "@test/interactions";
import { buildFileResponse } from "@test/invoices";
import { buildErrorResponse, http, server } from "@test/server";

const RECORD_PATH = "/billing-requests/{request_id}/approval-record";
const PDF_CONTENT = "%PDF-1.4 %%EOF";
const PORTAL_URL = "https://benestare.example/portal/billing-requests/1";

describe("approval record", () => {
  it("is shared as a PDF that is named after the answer's day and the project", async () => {
    server.use(
      http.get(RECORD_PATH, ({ response }) => response.untyped(buildFileResponse(PDF_CONTENT))),
    );
    const services = await renderRequest(
      buildThreeJobRequest("modified", { projectName: "Caffè Roma 3/B" }),
    );

    await pressButton(/Approval record/);

    await waitFor(() =>
      expect(services.fileSharer.shareFile).toHaveBeenCalledWith({
        fileName: "approval-2027-01-04-Caffè-Roma-3-B.pdf",
        mimeType: "application/pdf",
        content: new Uint8Array(Buffer.from(PDF_CONTENT)),
      }),
    );
  });

  it("is not shared when the response is incomplete", async () => {
    server.use(
      http.get(RECORD_PATH, ({ response }) =>
        response.untyped(buildFileResponse(PDF_CONTENT, { missingByteCount: 5 })),
      ),
    );
    const services = await renderRequest(buildThreeJobRequest("accepted", { role: "customer" }));

    await pressButton(/Approval record/);

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
    expect(services.fileSharer.shareFile).not.toHaveBeenCalled();
  });

  it("is not offered for a request without an answer", async () => {
    await renderRequest(buildThreeJobRequest("cancelled"));

    expect(screen.queryByText("Approval record")).not.toBeOnTheScreen();
  });
});

describe("Share", () => {
  beforeEach(() => {
    server.use(
      http.get("/billing-requests/{request_id}/share-link", ({ response }) =>
        response(200).json({ url: PORTAL_URL }),
      ),
    );
  });

  it("hands the share sheet a summary and the address", async () => {
    const services = await renderRequest(buildThreeJobRequest("pending", { vatRate: "22.00" }));

    await pressButton(/^Share/);

    await waitFor(() =>
      expect(services.textSharer.shareText).toHaveBeenCalledWith(
        `May I invoice 3 jobs for Via Roma flat? Total €1,268.80 (€1,040.00 + 22% VAT).\nRead them and answer here: ${PORTAL_URL}`,
      ),
    );
  });

  it("is offered when a reminder would reach nobody", async () => {
    server.use(
      http.post("/billing-requests/{request_id}/remind", () =>
        buildErrorResponse(409, "no_recipient"),
      ),
    );
    await renderRequest(buildThreeJobRequest("pending"));

    await pressButton("Remind");

    expect(
      await screen.findByText(/^Nobody who can approve would get a reminder/),
    ).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: "Share" })).toHaveLength(2);
  });
});
