from fastapi import APIRouter

from doorfolio.public_pages.routes import assets, crawlers, enquiries, pages, shortlists

router = APIRouter(include_in_schema=False)
# Before `pages`, whose property route would read "enquiries" as a property slug.
router.include_router(enquiries.router)
router.include_router(pages.router)
router.include_router(shortlists.router)
router.include_router(assets.router)
router.include_router(crawlers.router)
