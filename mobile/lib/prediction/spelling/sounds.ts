import type { Language } from '@/lib/profile'
import type { Model } from '../model'
import { wordOf } from '../text'

/**
 * What people write for the sounds of a language, model-written. `f=ph,gh` says that "f" is written
 * where "ph" or "gh" is meant, and less often the other way round. `^` is a word's start, `$` its end
 * and `_` a consonant. As in search keys, there are no accents or apostrophes.
 */
export type Sounds = { wordForAnd: string; usual: string; rarer: string }

const SOUNDS: Record<Language, Sounds> = {
  en: {
    wordForAnd: 'and',
    usual: `
      k=c,ck c=k,ck s=c z=s f=ph j=g,dg g=dg,gu j$=ge$,dge$ ch=tch kw=qu cw=qu q=qu qw=qu
      ks=x cs=x cks=x x=xc,xh ^w=^wh ^r=^wr ^n=^kn ^h=^wh m=mb,mn sk=sch c=ch ge=je
      shun=tion,sion,ssion,cian shon=tion,sion,ssion shen=tion,sion,tien,cien shin=tion,sion
      shan=tion,sion shn=tion,sion sion=tion chun=tion chon=tion chen=tion chin=tion
      cher=ture chur=ture cha$=ture$ sher=sure,ssure shus=cious,tious shal=cial,tial shul=cial,tial
      ite=ight it=ight ate=eight,aight uf=ough uff=ough of=ough off=ough af=augh,alf arf=augh,alf
      ort=ought,aught ot=ought,aught out=ought aut=aught awt=ought,aught ud=ould,ood ood=ould
      e=ea,ee ee=ea,ie,ei ea=ee ei=ie ie=ei er=ir,ur,ear,or,ar ur=ir,er,or,ear ir=ur,er
      ow=ou oy=oi ay=ai aw=au or=aw,au,our,oor,oar ork=alk ok=alk o=ow,oa,ou,oo u=oo y=i
      a_e=ai_,ea_ ai_=a_e ay_=a_e o_e=oa_ oa_=o_e ow_=o_e e_e=ea_,ee_ ee_=e_e oo_=u_e,o_e u_e=oo_
      air=are,ere,ear,eir are=air,ere,ear ere=ear,eir eer=ear,ere ear=ere
      ew=ue,oo oo=ew,ue $=e$ t$=ed$ d$=ed$ id$=ed$ de$=ed$,ied$ eing=ing in$=ing$ s$=es$ s$=ce$
      el$=le$,al$ ul$=le$,al$ al$=le$ il$=le$ ol$=le$,al$ ly$=ally$,ely$ a$=er$
      e$=y$ ee$=y$ ey$=y$ ie$=y$ i$=y$ y$=ey$ ys$=ies$ yd$=ied$ es$=ies$ ent=ant ence=ance
      ^no$=^know$ ^to$=^two$ ^wun=^one,^on ^won=^one,^on ^there$=^theyre$ ^of$=^have$ ^are$=^our$
      ^u$=^you$ ^r$=^are$ ^y$=^why$`,
    rarer: `
      k=ch,qu,que c=qu,x ck=k,c s=sc,st,sw,x,sh,th,z c=s,sc f=th,gh,v v=th,f,ph d=th,t t=th,d,bt
      b=d,p d=b p=b g=j,k,c,gh,gue c=g k=g m=n n=m,gn,nd,ng,kn,pn nk=ng w=r,l,u r=rh,w l=r v=w
      sh=ch,s,ss,ti,ci,c,si ch=sh,t,tr,j j=d,dr,ch,s chr=tr jr=dr x=cc,cs,ks,ct gs=x gz=x ks=cc
      ^=^h ^s=^ps ^yu=^u ^yoo=^u ^you=^u ^in=^en ^u=^you th=ght ht=ght,th gth=ght t=ght
      i=igh,ie,ee,ea,ui,eye y=igh,ie,ey ie=igh,y iy=igh,i e=ie,ai,ei,eo,ue,ay a=ai,ay,au,ar,ea,ei,eigh,er,al
      ar=a,al,au,ear,er,our or=a,al,o,ar,ure,er,ough o=au,aw,or,ough,al
      er=a,re,our,ure,e,o,u,ere,ia u=ou,ew,ue,ui,eau,ough,er,ur oo=u,ou,ui,ough,o ew=u,ough,iew
      ow=ough,oa,o,ol ay=eigh,ey,a ai=eigh,ei,ea ee=i,eo,ey ea=ie,ai,i ue=ew,oo,ough ore=oor,our,aw,ure
      i_e=ie_,igh_ e_e=ie_,ei_ u_e=ui_,ew_ ew_=u_e ea_=e_e,a_e igh_=i_e y_=i_e u_=o_e
      o$=le$,al$ ow$=le$,al$ us$=ous$ ij$=age$ ige$=age$,idge$ ree$=ary$,ery$ ry$=ary$,ery$,ory$
      e$=$ $=s$,ed$ ed$=t$,$ n$=ing$ en$=ing$ ing$=en$ ted$=t$ d=nd t=nt k=nk p=mp g=ng`,
  },
  es: {
    wordForAnd: 'y',
    usual: `
      b=v v=b s=c,z,x,sc,xc z=s,c c=s,z,sc,xc,qu k=c,qu q=qu y=ll,hi ll=y j=g g=j,gu i=y y=i
      ^=^h a=ha e=he i=hi o=ho u=hu nb=mb np=mp mb=nv gue=hue,bue we=hue,bue,gue w=gu,hu
      ni=n ny=n cs=x ks=x,cc x=cc,ch,xc,s sion=ccion ao$=ado$ $=s$`,
    rarer: `
      $=d$,r$,n$ z$=d$ t$=d$ io$=ido$ a$=ada$ l=r r=l m=n j=h,x,s sh=ch,ll,y i=ll li=ll
      ^x=^por ^k$=^que$ ^q$=^que$ t=ct,pt,d s=ns,bs,ps n=gn,mn b=d,p g=c qu=cu`,
  },
  fr: {
    wordForAnd: 'et',
    usual: `
      o=au,eau au=eau e=ai,ei,eu ai=ei,e an=en,em,am en=an,em,am am=em on=om in=ain,ein,im,un,aim,en
      ain=ein,aim eu=oeu k=qu,c c=qu q=qu s=c,sc,t ss=c,sc,t c=s,ss z=s,x f=ph j=g,ge g=gu,ge i=y
      ^=^h t=th wa=oi oua=oi y=ill,il ks=x,cc x=cc,xc nb=mb np=mp
      $=e$,s$,t$,x$,d$,es$ e$=er$,ez$,et$,ais$,ait$,ent$,est$,ed$ er$=ez$,ee$,ait$,ais$ s$=t$,x$
      t$=s$,d$ ^g$=^jai$`,
    rarer: `
      $=p$,ps$,ts$,ds$,c$,g$,gt$,l$,ent$ t$=x$ ch=j sh=ch k=ch c=ch,g v=f,w b=p,d d=t m=n
      ni=gn n=gn gz=x li=ill i=ill,hi a=ha,em e=he,es o=ho u=hu,ou,eu w=ou oin=oi ien=ient,yen
      ^c$=^cest$ ^se$=^cest$ ^ke=^quest`,
  },
  de: {
    wordForAnd: 'und',
    usual: `
      a=ah,aa e=eh,ee,a,ah o=oh,oo u=uh i=ie,ih,ieh ie=ih,ieh,i ae=a,ah oe=o,oh ue=u,uh
      ai=ei oi=eu,au eu=au oy=eu f=v,pf,ph v=f w=v t=d,dt,th k=g,ck,c p=b kk=ck
      z=tz,ts ts=z,tz tz=z ss=s scht=st schp=sp sh=sch ch=sch,g x=chs,ks,cks ks=chs,x kw=qu
      zion=tion a$=er$ n$=en$ l$=el$`,
    rarer: `
      s=z,sch sch=ch,g,j sc=sch h=ch r=ch k=ch c=k,ck,z f=w m=n,ben n=ng nk=ng ngk=nk u=y i=y,j j=y
      a=er,ar,r o=or ea=er,ehr ia=ier,ihr ua=ur,uhr oa=or,ohr $=t$,e$,n$ e$=er$ ^=^h`,
  },
}

/** A model file does not name its language, so the word that it has for "and" tells. */
export function soundsOf(model: Model) {
  const { amountOf } = model.after([])
  const fit = ({ wordForAnd }: Sounds) => amountOf(wordOf(wordForAnd))
  return Object.values(SOUNDS).reduce((best, other) => (fit(other) > fit(best) ? other : best))
}
