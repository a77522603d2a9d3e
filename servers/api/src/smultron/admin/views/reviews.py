from starlette.requests import Request
from starlette.responses import Response
from starlette_admin import flash, route

from smultron.admin.views.base import ConsoleView, build_redirect
from smultron.core.database import open_session
from smultron.reviews import moderation


class ReviewsView(ConsoleView):
    path = "/reviews"

    @route("", name="list_reported_reviews")
    async def index(self, request: Request) -> Response:
        async with open_session() as db_session:
            reviews = await moderation.list_reported_reviews(db_session)
        return self.render_page(request, "reviews.html", reviews=reviews, shows_hidden=False)

    @route("/hidden")
    async def list_hidden_reviews(self, request: Request) -> Response:
        async with open_session() as db_session:
            reviews = await moderation.list_hidden_reviews(db_session)
        return self.render_page(request, "reviews.html", reviews=reviews, shows_hidden=True)

    @route("/{review_id:uuid}/hide", methods=["POST"])
    async def hide_review(self, request: Request) -> Response:
        async with open_session() as db_session, db_session.begin():
            await moderation.hide_review(db_session, request.path_params["review_id"])
        flash(request, "The review is hidden from other travellers.", "success")
        return build_redirect(request, "list_reported_reviews")

    @route("/{review_id:uuid}/dismiss", methods=["POST"])
    async def dismiss_reports(self, request: Request) -> Response:
        async with open_session() as db_session, db_session.begin():
            await moderation.dismiss_reports(db_session, request.path_params["review_id"])
        flash(request, "The reports are dismissed. The review stays.", "success")
        return build_redirect(request, "list_reported_reviews")

    @route("/{review_id:uuid}/restore", methods=["POST"])
    async def restore_review(self, request: Request) -> Response:
        async with open_session() as db_session, db_session.begin():
            await moderation.restore_review(db_session, request.path_params["review_id"])
        flash(request, "The review is visible again.", "success")
        return build_redirect(request, "list_hidden_reviews")
